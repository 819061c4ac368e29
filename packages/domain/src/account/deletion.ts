import { z } from 'zod';
import { id } from '../fields/stored';

export const deletionQuestionSchema = z.object({ userId: id });
export const deletionAnswerSchema = z.object({ isDeleted: z.boolean() });

export type DeletionQuestion = z.infer<typeof deletionQuestionSchema>;
export type DeletionAnswer = z.infer<typeof deletionAnswerSchema>;
