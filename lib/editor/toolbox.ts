import type { Tool, ToolName, ToolStates } from './tool';
import { arrowTool } from './tools/arrow';
import { boundaryTool } from './tools/boundary';
import { detectTool } from './tools/detect';
import { doorTool } from './tools/door';
import { exclusionTool } from './tools/exclusion';
import { facingTool } from './tools/facing';
import { lookTool } from './tools/look';
import { northTool } from './tools/north';
import { pinTool } from './tools/pin';
import { roomTool } from './tools/room';
import { scaleTool } from './tools/scale';

/** In the order of their buttons. */
const TOOLS: { [Name in ToolName]: Tool<ToolStates[Name]> } = {
  look: lookTool,
  boundary: boundaryTool,
  detect: detectTool,
  door: doorTool,
  exclusion: exclusionTool,
  pin: pinTool,
  room: roomTool,
  north: northTool,
  arrow: arrowTool,
  facing: facingTool,
  scale: scaleTool,
};

export const TOOL_NAMES = Object.keys(TOOLS) as ToolName[];

/** Outside its own file, a tool's state is only kept and handed back. */
export function toolNamed(name: ToolName): Tool<unknown> {
  return TOOLS[name];
}
