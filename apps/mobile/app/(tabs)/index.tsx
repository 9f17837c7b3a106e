export { BlendListScreen as default } from "@dabba/app/features/blend-list/screen";
