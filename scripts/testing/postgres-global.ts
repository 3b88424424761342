import type { TestProject } from 'vitest/node';
import { startCluster } from '../postgres-cluster';

declare module 'vitest' {
  interface ProvidedContext {
    databaseUrl: string;
  }
}

export default async function setup(project: TestProject) {
  const cluster = await startCluster();
  project.provide('databaseUrl', cluster.url);
  return cluster.destroy;
}
