export { SettingsScreen as default } from "@dabba/app/features/settings/screen";
