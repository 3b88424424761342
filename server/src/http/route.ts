import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Need } from '@fees/core/permissions';
import { inSnapshot } from '../db/dialect';
import type { InstituteRow } from '../db/schema';
import { admitMember, admitUser, type Caller } from '../auth/admit';
import { changeInstitute, type Change } from '../institutes/change';
import { Scope, type Actor } from '../institutes/scope';
import type { Services } from '../services';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

interface Shape<Path extends string, Query, Body> {
  method: Method;
  path: Path;
  /** One line for the OpenAPI page. */
  summary: string;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** The JSON answer. Fields outside it are dropped. With none, the answer is a 204 or a file. */
  answer?: z.ZodType;
  status?: number;
  bodyLimit?: number;
}

export interface Input<Path extends string, Query, Body> {
  params: Record<ParamNames<Path>, string>;
  query: Query;
  body: Body;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Spec<Context, Path extends string, Query, Body, Answer extends z.ZodType> = Shape<
  Path,
  Query,
  Body
> & {
  answer?: Answer;
  handle: (context: Context, input: Input<Path, Query, Body>) => Promise<NoInfer<z.input<Answer>>>;
};

type Handler = (reply: FastifyReply) => Promise<unknown>;

export interface Route extends Shape<string, unknown, unknown> {
  need: Need | 'public' | 'user';
  /** Decides 401, 403 and 404 before the body is read, and returns what will then answer. */
  admit: (services: Services, request: FastifyRequest) => Promise<Handler>;
}

function inputOf<Path extends string, Query, Body>(
  request: FastifyRequest,
  reply: FastifyReply,
): Input<Path, Query, Body> {
  const { params, query, body } = request;
  return { params, query, body, request, reply } as Input<Path, Query, Body>;
}

export function publicRoute<Path extends string, Query, Body, Answer extends z.ZodType>(
  spec: Spec<Services, Path, Query, Body, Answer>,
): Route {
  const admit: Route['admit'] = (services, request) =>
    Promise.resolve((reply) => spec.handle(services, inputOf(request, reply)));
  return { ...spec, need: 'public', admit };
}

/** For anyone signed in, outside any institute. */
export function userRoute<Path extends string, Query, Body, Answer extends z.ZodType>(
  spec: Spec<Caller, Path, Query, Body, Answer>,
): Route {
  const admit: Route['admit'] = async (services, request) => {
    const caller = await admitUser(services, request);
    return (reply) => spec.handle(caller, inputOf(request, reply));
  };
  return { ...spec, need: 'user', admit };
}

type Enter<Context> = (
  services: Services,
  institute: InstituteRow,
  actor: Actor,
  work: (context: Context) => Promise<unknown>,
) => Promise<unknown>;

type InstituteRouteMaker<Context> = <Path extends string, Query, Body, Answer extends z.ZodType>(
  spec: Spec<Context, Path, Query, Body, Answer> & { need: Need },
) => Route;

function instituteRoutes<Context>(enter: Enter<Context>): InstituteRouteMaker<Context> {
  return (spec) => ({
    ...spec,
    path: `/api/institutes/:instituteId${spec.path}`,
    admit: async (services, request) => {
      const { institute, actor } = await admitMember(services, request, spec.need);
      return (reply) =>
        enter(services, institute, actor, (context) =>
          spec.handle(context, inputOf(request, reply)),
        );
    },
  });
}

/** Reads one institute, all at one moment. `path` follows `/api/institutes/:instituteId`. */
export const readRoute = instituteRoutes<Scope>((services, institute, actor, work) =>
  inSnapshot(services.db, (db) => work(new Scope(services, db, institute, actor))),
);

/** Changes one institute in one transaction. A refusal undoes all of it. */
export const changeRoute = instituteRoutes<Change>((services, institute, actor, work) =>
  changeInstitute(services, institute.id, actor, work),
);

/** Holds no transaction: for slow work, such as parsing a file or calling a gateway. */
export const slowRoute = instituteRoutes<Scope>((services, institute, actor, work) =>
  work(new Scope(services, services.db, institute, actor)),
);
