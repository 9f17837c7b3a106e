import type { PhotoPicker, PickedPhotos } from "@dabba/app/services/photo-picker";
import type { FakePermissions } from "./permissions";

interface FakePhotoPicker extends PhotoPicker {
  outcome: "picked" | "cancelled" | "error";
  /** The user's selection. The camera returns only the first. */
  uris: string[];
  interruptedPick: PickedPhotos | null;
}

export function createFakePhotoPicker(permissions: FakePermissions): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    outcome: "picked",
    uris: ["file:///picker/curry.jpg"],
    interruptedPick: null,

    async takeInterruptedPick() {
      const { interruptedPick } = picker;
      picker.interruptedPick = null;
      return interruptedPick;
    },

    async pickPhotos({ source, maxCount }) {
      // As on a phone, choosing from the library needs no permission.
      if (source === "camera" && permissions.camera === "denied") return { status: "denied" };
      if (picker.outcome === "error") throw new Error('The photo picker outcome is "error"');
      if (picker.outcome === "cancelled") return { status: "cancelled" };
      return { status: "picked", uris: picker.uris.slice(0, source === "camera" ? 1 : maxCount) };
    },
  };
  return picker;
}
