import { problem } from './problem';
export const en = { problem, common: { problemAt: '{{at}}: {{problem}}' } } as const;
