export { StockScreen as default } from "@dabba/app/features/stock/screen";
