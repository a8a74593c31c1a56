import type { TFunction } from 'i18next';
import type { z } from 'zod';

import type { ImageAngle } from '@/lib/geometry/angle';
import type { Box, Size } from '@/lib/geometry/box';
import type { Point } from '@/lib/geometry/point';
import type { Words } from '@/lib/i18n';
import type { IconName } from '@/types/icon';
import type { Pause, PlanPixels } from '@/types/pixels';
import type { Drawing, LengthUnit, PadaMethod } from '@/types/project';
import type { Label, Shape } from '@/types/scene';

import type { HandlePainter } from './handle-painter';

// All that a tool can know, do and show. The screens draw what is described here, and know no tool by name.

/** Each tool's file adds its name and the state that it keeps. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface ToolStates {}
export type ToolName = keyof ToolStates;

export type ItemList = 'doors' | 'exclusions' | 'details';
export type ItemRef = { list: ItemList; id: string };

export type Surroundings = {
  page: Size;
  /** Screen units to a plan pixel. Reach is set in screen units, so it shrinks on the plan as the zoom grows. */
  zoom: number;
  /** The part of the page that the user has zoomed to, or all of it. */
  seen: Box;
  padaMethod: PadaMethod;
  unit: LengthUnit;
  t: TFunction;
  words: Words;
  newId: () => string;
};

export type ToolContext<State = unknown> = Surroundings & { drawing: Drawing; selected: ItemRef | null; state: State };

/** It stands in place of the hint and its buttons until the next action. An `undoable` one brings an Undo button. */
export type Notice = { kind: 'refusal' | 'undoable' | 'advice'; text: string };

/** What an action comes to. Whatever is left out stays as it is, and a refusal changes nothing. */
export type Outcome<State = never> = {
  /** One step of history, and one save. */
  changes?: Partial<Drawing>;
  /** The changes complete the last step, and one Undo takes both back. */
  completesStep?: boolean;
  state?: State;
  selected?: ItemRef | null;
  /** The tool to go on with. */
  next?: ToolName | 'previous';
  /** Fits the view again, even if the user has zoomed. */
  refit?: boolean;
  notice?: Notice;
  question?: Question<State>;
  task?: Task<State>;
};

/** Work on the plan's pixels, which nothing waits for. It goes on, under any tool, for as long as it is wanted. */
export type Task<State> = {
  isWanted(drawing: Drawing, state: unknown): boolean;
  /** Gives what to do with the drawing as it then is. */
  run(plan: PlanPixels, pause: Pause): Promise<(drawing: Drawing) => Outcome<State>>;
  /** If the image cannot be read. */
  failure: Outcome<State>;
};

export type Options = { label: string; options: { value: string; label: string }[]; value: string };

export type Question<State> =
  | { kind: 'confirm'; title: string; message: string; confirmLabel: string; confirmed: Outcome<State> }
  | {
      kind: 'text';
      title: string;
      message?: string;
      initial?: string;
      /** Something chosen with the text, on which the field and the answer may depend. */
      choice?: Options;
      field(choice: string): { label: string; placeholder?: string; maxLength?: number; measure?: boolean };
      /** `echo` says what was understood. */
      answer(choice: string): z.ZodType<{ outcome: Outcome<State>; echo?: string }, string>;
    };

/** `focus` is the point worth magnifying. A refused drag still has its changes, to show until it is dropped. */
export type DragOutcome<State = never> = Outcome<State> & { focus: Point; clickedSquare?: boolean };

/** What a finger is doing now. It is drawn, and neither saved nor undone. */
export type Preview = Partial<DragOutcome<unknown>> & { deleting?: boolean };

/** Something held by a finger. It remembers the drawing as it was, so a drag can be cancelled. */
export type Grip<State = never> = {
  /** The point that follows the finger, keeping its first distance from it. */
  anchor: Point;
  drag(to: Point): DragOutcome<State>;
  /** Without one, a smaller move counts as a drag. */
  tap?(): Outcome<State>;
  hold?(): Outcome<State>;
};

/** With an `icon`, the label is only read aloud. */
export type ToolButton<State = never> = {
  label: string;
  icon?: IconName;
  primary?: boolean;
  disabled?: boolean;
  press(): Outcome<State>;
};

export type ToolField<State> = {
  label: string;
  value: string;
  help?: string;
  /** It takes letters and marks as well as a number. */
  measure?: boolean;
  type(text: string): Outcome<State>;
  submit(): Outcome<State>;
};

export type ToolPanel<State> = {
  turnDial?(angle: ImageAngle): Outcome<State>;
  field?: ToolField<State>;
  underField?: ToolButton<State>[];
  rows: ToolButton<State>[][];
};

/** `buttons` and `choice` stand beside the hint. A `panel` takes their place, and the toolbar's. */
export type Controls<State> = {
  buttons?: ToolButton<State>[];
  choice?: Options & { choose(value: string): Outcome<State> };
  overPlan?: ToolButton<State>;
  panel?: ToolPanel<State>;
};

/** The `aside` is a quiet second line, which a screen reader does not announce. */
export type Hint = { text: string; aside?: string; alarming?: boolean };

/** What the view fits, with this many screen units round it. The user's zoom lasts while the subject is the same. */
export type Framing = { subject: 'page' | 'floor' | 'detail'; box: Box; margin: number };

/** A shape that a tool has begun and not closed. It is stored, and drawn under every tool. */
export type OpenShape = { points: Point[]; colour: string };

export type WayOut = 'tool' | 'analysis' | 'back' | 'background';

export type ToolSwitch = { place: 'toolbar' | 'top'; icon: IconName; label: string; caption?: string };

export type Tool<State> = {
  /** Its state when it is taken up or put down, and after Undo. It may keep some of what it had. */
  freshState(before: State | undefined): State;
  /** Its own button, or the tool whose button it shares. */
  button?: ToolName | ((context: ToolContext) => ToolSwitch);
  /** It gives way to the previous tool when it is done, and to Android's back button. */
  passing?: boolean;
  /** What lies over the plan besides its handles. `grid-on-page` covers nothing beyond the walls; `lines` has no label. */
  shows: 'grid' | 'grid-on-page' | 'lines' | 'nothing';
  /** Null leaves the view as it is. */
  framing(context: ToolContext<State>): Framing | null;
  enter?(context: ToolContext<State>): Outcome<State>;
  /** Null leaves the touch to pan the plan or, if it stays still, to `tap`. */
  grip?(context: ToolContext<State>, at: Point): Grip<State> | null;
  tap?(context: ToolContext<State>, at: Point): Outcome<State>;
  hint(context: ToolContext<State>): Hint;
  controls(context: ToolContext<State>): Controls<State>;
  handles?(context: ToolContext<State>, paint: HandlePainter): (Shape | Label)[];
  openShape?(drawing: Drawing): OpenShape | null;
  /** Takes back a step of its own, before any of the drawing's. Null when it has none. */
  undo?(context: ToolContext<State>): Outcome<State> | null;
  /** Asked on every way out. It may finish its work, or refuse and so stay in hand. */
  leave?(context: ToolContext<State>, way: WayOut): Outcome<State>;
};

export function refuse(text: string): Outcome {
  return { notice: { kind: 'refusal', text } };
}

export function isRefused({ notice }: Pick<Outcome, 'notice'>): boolean {
  return notice?.kind === 'refusal';
}
