import { z } from "zod";

/**
 * Converts a typed or pasted restore code to XXXX-XXXX-XXXX-XXXX. Codes are Crockford base32, which
 * reads O as 0, and I and L as 1.
 */
export const restoreCodeSchema = z
  .string()
  .normalize("NFKC")
  .toUpperCase()
  .overwrite((text) => text.replace(/[^\dA-Z]/g, ""))
  .length(16, "A code has 16 letters and digits")
  .overwrite((code) => code.replace(/[OIL]/g, (letter) => (letter === "O" ? "0" : "1")))
  .overwrite((code) => code.replace(/(.{4})\B/g, "$1-"));
