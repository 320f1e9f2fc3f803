import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';

import type { AssessmentModule, Rules, RuleSet } from '@/lib/assessment/types';

const CONTENT_DIRECTORY = path.resolve('server/content/assessment');

function readYaml(...segments: string[]) {
  return parse(readFileSync(path.join(CONTENT_DIRECTORY, ...segments), 'utf8'));
}

export const ruleSets: RuleSet[] = readYaml('rule_sets.yaml');

export const modules: AssessmentModule[] = readdirSync(path.join(CONTENT_DIRECTORY, 'modules'))
  .sort()
  .map((fileName) => readYaml('modules', fileName));

export function getRules(ruleSetCode = 'rules_2027'): Rules {
  const ruleSet = ruleSets.find(({ code }) => code === ruleSetCode);
  if (!ruleSet) throw new Error(`rule_sets.yaml has no rule set with code=${ruleSetCode}.`);
  return { modules, ruleSet };
}
