import type { BlendFormValues } from "@dabba/domain/forms/blend-form";
import type { NamedRecipe } from "@dabba/domain/model/recipe";
import type { UseFormReturn } from "react-hook-form";

export type BlendForm = UseFormReturn<BlendFormValues, unknown, NamedRecipe>;
export type BlendControl = BlendForm["control"];
