import { buildSpiceStock } from "../test/builders";
import { findStockForLine } from "./find-stock-for-line";

const cumin = buildSpiceStock({ name: "Cumin" });
const jeera = buildSpiceStock({ name: "Jeera" });

test("prefers stockId to the name", () => {
  expect(findStockForLine({ name: "Cumin", stockId: jeera.id }, [cumin, jeera])).toBe(jeera);
});

test("matches by name if the stockId is deleted", () => {
  expect(findStockForLine({ name: "CUMIN", stockId: "deleted" }, [jeera, cumin])).toBe(cumin);
});
