import { boxContains, centreOf, type Box } from '@/lib/geometry/box';
import { distance, type Point } from '@/lib/geometry/point';
import { containsPoint, signedArea } from '@/lib/geometry/polygon';
import type { Pause, PlanPixels } from '@/types/pixels';

import { isOpenGround, outlineOnPage, type Dwelling } from './dwelling';
import { leftOut } from './floor/leave-out';
import { takenIn } from './floor/take-in';
import { sizeOf } from './page/clusters';
import type { Survey } from './page/survey';
import { clustersAt, clustersIn, findDwelling, shareIn, surveyRegion } from './search';
import { intoAnatomy } from './sighting';
import { pacedBy, type RunSteps } from './steps';

/** `outline` is a simple polygon in plan pixels. A proposal never changes, so earlier ones can be kept for Undo. */
export type Proposal = {
  outline: Point[] | null;
  plan: PlanPixels;
  /** Of the whole page, in which other drawings are sought. */
  survey: Survey;
  dwelling: Dwelling | null;
  last?: LastTap;
};
/** The tap that made a proposal of the one `before`. */
type LastTap = { at: Point; before: Proposal };
export type Correction = { proposal: Proposal; change: 'left-out' | 'taken-in' | 'other-drawing' | 'taken-back' };

// For a usual plan.
const STEPS_TO_PROPOSE = 150;
const STEPS_TO_CORRECT = 25;
/** A view that holds less than this share of a drawing was zoomed on purpose, as to one flat of several. */
const LEAST_IN_VIEW = 0.5;
/** Such a view is filled to this share by the dwelling. */
const FILLS_VIEW = 0.25;
/** Two taps this close, as a share of the dwelling's size, mean the same part. */
const SAME_PLACE = 0.08;
/** So does a tap that would undo this share of what the last one did. */
const SAME_PART = 0.5;

const wholePageOf = ({ page }: PlanPixels): Box => ({ x: 0, y: 0, ...page });
const outlinedArea = ({ outline }: Proposal): number => Math.abs(signedArea(outline ?? []));
const holds = ({ outline }: Proposal, at: Point): boolean => outline !== null && containsPoint(outline, at);

async function proposalOf(
  plan: PlanPixels,
  survey: Survey,
  dwelling: Dwelling | null,
  run: RunSteps,
): Promise<Proposal> {
  return { outline: dwelling && (await run(outlineOnPage(dwelling, plan.page))), plan, survey, dwelling };
}

/**
 * Looks for a dwelling in `seen`, the whole pixels of the page that are on screen. The view only chooses among the page's
 * drawings, so one that it cuts is still proposed whole; but where it holds a small part of one, that part is searched alone.
 */
export async function proposeBoundary(plan: PlanPixels, seen: Box, pause: Pause): Promise<Proposal> {
  const run = pacedBy(pause, STEPS_TO_PROPOSE);
  const survey = await surveyRegion(plan, wholePageOf(plan), run);
  const whole = await proposalOf(plan, survey, await findDwelling(plan, survey, clustersIn(survey, seen), run), run);
  if (sizeOf(seen) >= sizeOf(plan.page) || (whole.outline && shareIn(whole.outline, seen) > LEAST_IN_VIEW))
    return whole;

  const view = await surveyRegion(plan, seen, run);
  const part = await proposalOf(plan, survey, await findDwelling(plan, view, view.clusters, run), run);
  const fillsView = outlinedArea(part) > FILLS_VIEW * seen.width * seen.height;
  return !fillsView && holds(whole, centreOf(seen)) ? whole : part;
}

/** The proposal with the tapped part left out or taken in. */
async function reshaped(proposal: Proposal, at: Point, run: RunSteps): Promise<Proposal | null> {
  const { plan, survey, dwelling, outline } = proposal;
  if (!dwelling || !outline) return null;
  const { anatomy, inner, lined } = dwelling;
  const tapped = intoAnatomy(dwelling, at);
  const floor = await run(
    holds(proposal, at)
      ? leftOut(anatomy, dwelling.floor, inner, tapped)
      : takenIn(anatomy, dwelling.floor, lined, tapped),
  );
  const next = floor && (await proposalOf(plan, survey, { ...dwelling, floor }, run));
  return next?.outline && holds(next, at) !== holds(proposal, at) ? { ...next, last: { at, before: proposal } } : null;
}

/** The last tap, if it changed whether this point is inside. */
function lastChanged(proposal: Proposal, at: Point): LastTap | null {
  const { last } = proposal;
  return last && holds(last.before, at) !== holds(proposal, at) ? last : null;
}

async function otherDrawing(
  { plan, survey, dwelling }: Proposal,
  at: Point,
  run: RunSteps,
): Promise<Correction | null> {
  if (dwelling && isOpenGround(dwelling, at)) return null;
  const other = await proposalOf(plan, survey, await findDwelling(plan, survey, clustersAt(survey, at), run, at), run);
  return holds(other, at) ? { proposal: other, change: 'other-drawing' } : null;
}

/** What a tap makes of a proposal; null when it can do nothing. */
export async function correctProposal(proposal: Proposal, at: Point, pause: Pause): Promise<Correction | null> {
  if (!boxContains(wholePageOf(proposal.plan), at)) return null;
  const last = lastChanged(proposal, at);
  const back: Correction | null = last && { proposal: last.before, change: 'taken-back' };
  if (last && distance(at, last.at) < SAME_PLACE * Math.sqrt(outlinedArea(proposal))) return back;

  const run = pacedBy(pause, STEPS_TO_CORRECT);
  const next = await reshaped(proposal, at, run);
  const changeTo = (other: Proposal): number => Math.abs(outlinedArea(other) - outlinedArea(proposal));
  if (last && (!next || changeTo(next) > SAME_PART * changeTo(last.before))) return back;
  if (holds(proposal, at)) return next && { proposal: next, change: 'left-out' };
  return next ? { proposal: next, change: 'taken-in' } : otherDrawing(proposal, at, run);
}
