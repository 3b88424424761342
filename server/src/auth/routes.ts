import {
  codeCheck,
  codeRequest,
  me,
  passwordSignIn,
  registration,
  serverInfo,
  session,
} from '@fees/core/api/auth';
import { publicRoute, userRoute, type Route } from '../http/route';
import { mobileNumber, redeemCode, sendCode } from './codes';
import { describeUser } from './me';
import { closeSession, openSession } from './sessions';
import { isSignUpOpen, registerUser, userWithPassword, userWithPhone } from './users';

export const authRoutes: Route[] = [
  publicRoute({
    method: 'GET',
    path: '/api/health',
    summary: 'Answers 204 while the server is up',
    handle: () => Promise.resolve(),
  }),
  publicRoute({
    method: 'GET',
    path: '/api/server',
    summary: 'How this server signs people in',
    answer: serverInfo,
    handle: async (services) => ({
      demo: services.demo,
      codeDelivery: services.codes.delivery,
      signUpOpen: await isSignUpOpen(services),
    }),
  }),
  publicRoute({
    method: 'POST',
    path: '/api/auth/code',
    summary: 'Send a sign-in code to a phone',
    body: codeRequest,
    handle: (services, { body, request }) =>
      sendCode(services, mobileNumber(body.phone), request.ip),
  }),
  publicRoute({
    method: 'POST',
    path: '/api/auth/verify',
    summary: 'Sign in with a phone and its code',
    body: codeCheck,
    answer: session,
    handle: async (services, { body, request }) => {
      const phone = mobileNumber(body.phone);
      await redeemCode(services, phone, body.code, request.ip);
      return openSession(services.db, await userWithPhone(services, phone));
    },
  }),
  publicRoute({
    method: 'POST',
    path: '/api/auth/register',
    summary: 'Create an account with an email and password',
    body: registration,
    answer: session,
    status: 201,
    handle: async (services, { body, request }) =>
      openSession(services.db, await registerUser(services, body, request.ip)),
  }),
  publicRoute({
    method: 'POST',
    path: '/api/auth/password',
    summary: 'Sign in with an email and password',
    body: passwordSignIn,
    answer: session,
    handle: async (services, { body, request }) =>
      openSession(
        services.db,
        await userWithPassword(services, body.email, body.password, request.ip),
      ),
  }),
  userRoute({
    method: 'POST',
    path: '/api/auth/sign-out',
    summary: 'Revoke this token',
    handle: ({ services, tokenHash }) => closeSession(services.db, tokenHash),
  }),
  userRoute({
    method: 'GET',
    path: '/api/me',
    summary: 'The signed-in user, their institutes and their invites',
    answer: me,
    handle: ({ services, userId }) => describeUser(services.db, userId),
  }),
];
