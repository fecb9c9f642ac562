import memoizeOne from 'memoize-one';
import { z } from 'zod';
import rulesJson from '../../../assets/combinationRules.json';
import { routeSchema } from '../schemas/route';

/** Highest first. */
export const SEVERITIES = ['dangerous', 'unsafe', 'uncertain'] as const;
export type Severity = (typeof SEVERITIES)[number];

/** Substance IDs and group IDs (see `toGroupId`). A substance matches if any of them covers it. */
const subjectIdsSchema = z.array(z.string()).transform((ids): SubjectIds => new Set(ids));
export type SubjectIds = ReadonlySet<string>;

const routesSchema = z.array(routeSchema);

/** `members` and `except` can name the reference's groups and the groups before this one. */
const groupSchema = z.strictObject({
  id: z.string(),
  /** Absent for a group of the reference, which `INTERACTION_GROUP_LABELS` names. */
  name: z.string().optional(),
  members: subjectIdsSchema.prefault([]),
  except: subjectIdsSchema.prefault([]),
  note: z.string().optional(),
});

const pairRiskSchema = z.strictObject({
  first: subjectIdsSchema,
  firstRoutes: routesSchema.optional(),
  second: subjectIdsSchema,
  secondRoutes: routesSchema.optional(),
  risk: z.string(),
});
export type PairRisk = z.infer<typeof pairRiskSchema>;

const ruleSchema = pairRiskSchema.extend({
  severity: z.enum(SEVERITIES),
  condition: z.string().optional(),
  /** The pairs of the rule that a drug label supports. Its other pairs are model-curated. */
  labels: z.array(z.strictObject({ of: subjectIdsSchema, names: subjectIdsSchema })).default([]),
  note: z.string().optional(),
});
export type Rule = z.infer<typeof ruleSchema>;

const washoutSchema = z.strictObject({
  after: subjectIdsSchema,
  routes: routesSchema.optional(),
  /** Absent if the period applies to every serious pair. */
  before: subjectIdsSchema.optional(),
  days: z.int().positive(),
  source: z.enum(['label', 'model']),
});
export type WashoutRule = z.infer<typeof washoutSchema>;

const rulesFileSchema = z.strictObject({
  about: z.string(),
  groups: z.array(groupSchema),
  /** Most severe first. The first match applies. */
  rules: z.array(ruleSchema),
  sharedIngredients: z.strictObject({
    except: subjectIdsSchema,
    rules: z.array(
      z.strictObject({
        ingredients: subjectIdsSchema,
        severity: z.enum(SEVERITIES),
        risk: z.string(),
      }),
    ),
  }),
  washouts: z.array(washoutSchema),
  topicalForms: z.strictObject({
    substances: subjectIdsSchema,
    routes: routesSchema,
    condition: z.string(),
  }),
  /** Sentences for the pairs that only the dataset lists. The first match applies. */
  datasetRisks: z.strictObject({
    serious: z.array(pairRiskSchema),
    uncertain: z.array(pairRiskSchema),
  }),
  /** The serious notices that the page of `listedBy` gives with `substances` are dropped. */
  ignoredListings: z.array(
    z.strictObject({
      listedBy: subjectIdsSchema,
      substances: subjectIdsSchema,
      except: subjectIdsSchema.prefault([]),
      note: z.string(),
    }),
  ),
});

export const getRulesFile = memoizeOne(() => rulesFileSchema.parse(rulesJson));
