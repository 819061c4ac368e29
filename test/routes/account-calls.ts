/** The calls about a user's number and phones, which the tour cannot make without changing them. */
export const accountCalls = (sessionId: string, phone: string) => [
  { method: 'GET', path: '/auth/sessions' },
  { method: 'POST', path: `/auth/sessions/${sessionId}/end` },
  { method: 'POST', path: '/auth/claim/approve', body: { pin: '1234' } },
  { method: 'GET', path: '/account/number/earlier' },
  {
    method: 'POST',
    path: '/account/number/change',
    body: { phone, code: '123456', takesOver: true },
  },
];
