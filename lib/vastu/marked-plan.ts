import type { Project } from '@/types/project';

/** All that a Vastu reading depends on. */
export type MarkedPlan = Pick<Project, 'northDeg' | 'padaMethod' | 'points' | 'doors' | 'exclusions' | 'details'>;
