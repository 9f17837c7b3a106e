export { NotFoundScreen as default } from "@dabba/app/navigation/not-found-screen";
