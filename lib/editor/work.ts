export type { ToolName } from './tool';
