import { approvalReplySchema, type NameAnswer } from '@jorakhata/domain/account/claim';
import { type Session, sessionSchema } from '@jorakhata/domain/account/session';
import { createApi, parseReply, sendCommand } from '../api';
import type { SyncContext } from '../sync/context';

function post(apiUrl: string, step: string, body: object): Promise<unknown> {
  return createApi(apiUrl)({ method: 'POST', path: `/auth/claim/${step}`, body });
}

export async function answerClaim(apiUrl: string, answer: NameAnswer): Promise<Session> {
  return parseReply(sessionSchema, await post(apiUrl, 'answer', answer));
}

export async function sessionIfApproved(
  apiUrl: string,
  claimToken: string,
): Promise<Session | null> {
  return parseReply(approvalReplySchema, await post(apiUrl, 'check', { claimToken })).session;
}

export async function startEmptyBooks(apiUrl: string, claimToken: string): Promise<Session> {
  return parseReply(sessionSchema, await post(apiUrl, 'start-empty', { claimToken }));
}

export function approveNewPhone({ api }: SyncContext, pin: string): Promise<void> {
  return sendCommand(api, { path: '/auth/claim/approve', body: { pin } });
}
