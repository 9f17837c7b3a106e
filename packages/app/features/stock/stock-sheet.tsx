import { FormSheet } from "@dabba/app/components/form-sheet";
import { FormTextField } from "@dabba/app/components/form-text-field";
import { useDeleteStockItem, useSaveStockItem } from "@dabba/app/data/stock/queries";
import { createStockFormSchema } from "@dabba/domain/forms/stock-form";
import type { SpiceStock } from "@dabba/domain/model/stock";
import { ConfirmDialog } from "@dabba/ui/elements/confirm-dialog";
import { SwitchRow } from "@dabba/ui/elements/switch-row";
import { useState } from "react";
import { Controller } from "react-hook-form";
import { StockNameField } from "./name-field";
import { OpenedDateField } from "./opened-date-field";

interface StockSheetProps {
  /** The item to edit. Without it, the sheet creates an item. */
  item?: SpiceStock;
  stock: SpiceStock[];
  onClose: () => void;
}

export function StockSheet({ item, stock, onClose }: StockSheetProps) {
  const { id, name = "", inStock = true, openedOn = null, note } = item ?? {};
  const saveStockItem = useSaveStockItem();
  const deleteStockItem = useDeleteStockItem();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <>
      <FormSheet
        title={item ? "Edit spice" : "Add spice"}
        schema={createStockFormSchema(stock, id)}
        initialValues={{ name, inStock, openedOn, note: note ?? "" }}
        firstFieldName="name"
        secondaryAction={
          item && {
            label: "Delete",
            variant: "destructive",
            onPress: () => setIsConfirmingDelete(true),
          }
        }
        onSubmit={(values) => saveStockItem.mutate({ ...values, id }, { onSuccess: onClose })}
        onClose={onClose}
      >
        {(form) => (
          <>
            <StockNameField form={form} stock={stock} isNewItem={!item} />
            <Controller
              control={form.control}
              name="inStock"
              render={({ field }) => (
                <SwitchRow label="In stock" value={field.value} onChange={field.onChange} />
              )}
            />
            <Controller
              control={form.control}
              name="openedOn"
              render={({ field, fieldState }) => (
                <OpenedDateField
                  value={field.value}
                  error={fieldState.error?.message}
                  onChange={field.onChange}
                />
              )}
            />
            <FormTextField
              control={form.control}
              name="note"
              label="Note"
              placeholder="Brand, shop, how strong it is"
              multiline
              textClassName="min-h-[72px]"
            />
          </>
        )}
      </FormSheet>
      {item && isConfirmingDelete && (
        <ConfirmDialog
          title={`Delete ${name}?`}
          message="Its opened date and note go with it. Your blends and logs stay as they are."
          actions={[
            {
              label: "Delete spice",
              variant: "destructive",
              onPress: () => deleteStockItem.mutate(item.id, { onSuccess: onClose }),
            },
          ]}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
