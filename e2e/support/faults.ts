export const serverFault = (status: number, message: string) => ({
  status,
  json: { error: { code: 'fault', message } },
});
