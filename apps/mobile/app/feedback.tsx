export { FeedbackScreen as default } from "@dabba/app/features/feedback/screen";
