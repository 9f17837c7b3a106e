import type {
  ComparisonResult,
  CookStatus,
  LogAdjustment,
  Ratings,
} from "@dabba/domain/model/cook-log";
import type { Recipe } from "@dabba/domain/model/recipe";
import type { SpiceStock } from "@dabba/domain/model/stock";

export type PhotoName = "curry" | "curry-with-rice" | "dal";

export interface NotebookLog {
  cookedAt: number;
  /** Defaults to the base servings. */
  servings?: number;
  /** Defaults to "finished". */
  status?: CookStatus;
  note?: string;
  ratings?: Ratings;
  comparisonResult?: ComparisonResult;
  adjustments?: LogAdjustment[];
  photoNames?: PhotoName[];
  isBest?: boolean;
}

/** Versions and logs are oldest first. Their ids are `<id>-v1` and `<id>-log-1`, counting up. */
export interface NotebookBlend {
  id: string;
  name: string;
  createdAt: number;
  archived?: boolean;
  versions: { recipe: Recipe; logs: NotebookLog[] }[];
}

export interface Notebook {
  blends: NotebookBlend[];
  stock: (Pick<SpiceStock, "name"> & Partial<SpiceStock>)[];
}
