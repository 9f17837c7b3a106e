import { defineNotebookQuery, useNotebookQuery } from "@dabba/app/data/notebook-queries";
import { useDatabaseMutation } from "@dabba/app/data/use-database-mutation";
import { useDatabase } from "@dabba/app/provider/database";
import type { SpiceStock } from "@dabba/domain/model/stock";
import { useQuery } from "@tanstack/react-query";
import {
  addStockItems,
  deleteStockItem,
  listBlendSpiceNames,
  listStock,
  saveStockItem,
  updateStockItem,
} from "./repository";

export const STOCK_KEY = ["stock"] as const;
export const STOCK_QUERY = { queryKey: STOCK_KEY, read: listStock };

export function useStock() {
  const database = useDatabase();
  return useQuery({ queryKey: STOCK_KEY, queryFn: () => listStock(database) });
}

/** The names to pass to `useAddStockItems` to register the spices of the existing blends. */
export function useBlendSpiceNames() {
  return useNotebookQuery(defineNotebookQuery(["blend-spice-names"], listBlendSpiceNames));
}

export function useSaveStockItem() {
  return useDatabaseMutation({
    affectedKey: STOCK_KEY,
    errorMessage: "Couldn't save the spice.",
    write: saveStockItem,
  });
}

export function useAddStockItems() {
  return useDatabaseMutation({
    affectedKey: STOCK_KEY,
    errorMessage: "Couldn't add to your stock.",
    write: addStockItems,
  });
}

/** For the in-stock toggle and "Opened today". */
export function useUpdateStockItem() {
  return useDatabaseMutation({
    affectedKey: STOCK_KEY,
    errorMessage: "Couldn't update the spice.",
    write: updateStockItem,
    optimistic: {
      queryKey: STOCK_KEY,
      update: (stock: SpiceStock[], changes) =>
        stock.map((item) => (item.id === changes.id ? { ...item, ...changes } : item)),
    },
  });
}

export function useDeleteStockItem() {
  return useDatabaseMutation({
    affectedKey: STOCK_KEY,
    errorMessage: "Couldn't delete the spice.",
    write: deleteStockItem,
  });
}
