import { z } from 'zod';
import { id } from '../fields/stored';

export const deletionQuestionSchema = z.object({ userId: id });
export const deletionAnswerSchema = z.object({
  isDeleted: z.boolean(),
  needsNumber: z.boolean().optional().describe('The account’s number has gone to other books'),
});

export type DeletionQuestion = z.infer<typeof deletionQuestionSchema>;
export type DeletionAnswer = z.infer<typeof deletionAnswerSchema>;
