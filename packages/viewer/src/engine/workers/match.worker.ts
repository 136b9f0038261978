import { matchTexts, type TextMatch } from '../search/match-texts.ts';
import { serve } from './serve.ts';

const tasks = { match: async (request: TextMatch) => matchTexts(request) };

export type MatchTasks = typeof tasks;

serve(tasks);
