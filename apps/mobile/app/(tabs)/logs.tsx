export { LogListScreen as default } from "@dabba/app/features/log-list/screen";
