import type { EditorState } from './editor-state';
import type { ToolContext, ToolName, ToolSwitch } from './tool';
import { TOOL_NAMES, toolNamed } from './toolbox';

/** `chooses` is the tool that a tap takes up: of those that share the button, the one last in hand. */
type ShownSwitch = ToolSwitch & { name: ToolName; on: boolean; chooses: ToolName };

export function toolSwitches({ tool, recentTools }: EditorState, context: ToolContext): ShownSwitch[] {
  return TOOL_NAMES.flatMap((name) => {
    const { button } = toolNamed(name);
    if (typeof button !== 'function') return [];
    const shares = (other: ToolName): boolean => other === name || toolNamed(other).button === name;
    return [{ ...button(context), name, on: shares(tool), chooses: recentTools.find(shares) ?? name }];
  });
}
