export { RestoreScreen as default } from "@dabba/app/features/backup/restore-screen";
