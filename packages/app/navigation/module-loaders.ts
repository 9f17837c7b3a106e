/** Each evaluates a large module that launch does not need, but the first form or sheet does. */
export const MODULE_LOADERS = [
  () => require("@dabba/domain/forms/blend-form"),
  () => require("react-hook-form"),
];
