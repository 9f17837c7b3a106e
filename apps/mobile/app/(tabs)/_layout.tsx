export { TabNavigator as default } from "@dabba/app/navigation/tab-navigator";
