import { areaTool, pinTool } from './tools/areas';
import { boundaryTool } from './tools/boundary';
import { doorTool } from './tools/door';
import { facingTool } from './tools/north';
import { scaleTool } from './tools/scale';
import type { Tool, ToolName } from './work';

const lookOnly: Tool = { grip: () => null, tap: () => ({}) };

export const TOOLS: Record<ToolName, Tool> = {
  look: lookOnly,
  boundary: boundaryTool,
  detect: lookOnly,
  door: doorTool,
  exclusion: areaTool('exclusion'),
  pin: pinTool,
  room: areaTool('room'),
  north: lookOnly,
  facing: facingTool,
  scale: scaleTool,
};
