export { GuideScreen as default } from "@dabba/app/features/guide/screen";
