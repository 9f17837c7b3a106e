import type { FormSheetOptions } from "@dabba/app/components/form-sheet";
import { formatCount } from "@dabba/domain/format-count";
import { MAX_LINE_COUNT } from "@dabba/domain/model/recipe";
import { useCallback, useState } from "react";
import { toast } from "sonner-native";
import type { BlendControl } from "../blend-form";
import type { ScrollRef } from "../use-scroll-to-error";
import type { LineView } from "./line-views";

export interface LineSectionProps {
  control: BlendControl;
  scrollRef: ScrollRef;
}

/** The part of `useFieldArray`'s result that does not depend on the field's name. */
interface LineArray<Line> {
  fields: (Line & { id: string })[];
  append: (line: Line) => void;
  update: (index: number, line: Line) => void;
  remove: (index: number) => void;
  move: (fromIndex: number, toIndex: number) => void;
}

type SheetState = { mode: "add"; addedCount: number } | { mode: "edit"; id: string };

/** Adds, edits, removes and moves the lines of one list. `sheetProps` is null while none is open. */
export function useLineList<Line>(array: LineArray<NoInfer<Line>>, { noun }: LineView<Line>) {
  const { fields, append, update, remove, move } = array;
  const [sheet, setSheet] = useState<SheetState | null>(null);
  const isFull = fields.length >= MAX_LINE_COUNT;

  const addLine = useCallback(() => {
    if (isFull) toast.error(`A blend can have up to ${MAX_LINE_COUNT} ${noun}s`);
    else setSheet({ mode: "add", addedCount: 0 });
  }, [isFull, noun]);

  const editLine = useCallback((id: string) => setSheet({ mode: "edit", id }), []);

  const moveLine = useCallback(
    (id: string, targetId: string) => {
      const ids = fields.map((field) => field.id);
      move(ids.indexOf(id), ids.indexOf(targetId));
    },
    [fields, move],
  );

  function closeSheet() {
    setSheet(null);
  }

  function getAddSheetProps(addedCount: number): FormSheetOptions<Line> {
    function addAnotherLine(line: Line) {
      append(line);
      setSheet({ mode: "add", addedCount: addedCount + 1 });
    }
    return {
      title: `Add ${noun}`,
      subtitle: addedCount > 0 ? `${formatCount(addedCount, noun)} added` : undefined,
      onClose: closeSheet,
      onAddAnother: fields.length + 1 < MAX_LINE_COUNT ? addAnotherLine : undefined,
      onSubmit(line) {
        append(line);
        closeSheet();
      },
    };
  }

  function getEditSheetProps(id: string): FormSheetOptions<Line> & { line?: Line } {
    const index = fields.findIndex((field) => field.id === id);
    return {
      title: `Edit ${noun}`,
      line: fields[index],
      onClose: closeSheet,
      onSubmit(line) {
        update(index, line);
        closeSheet();
      },
      secondaryAction: {
        label: "Remove",
        variant: "destructive",
        onPress() {
          remove(index);
          closeSheet();
        },
      },
    };
  }

  const sheetProps =
    sheet &&
    (sheet.mode === "add" ? getAddSheetProps(sheet.addedCount) : getEditSheetProps(sheet.id));
  return { addLine, editLine, moveLine, sheetProps };
}
