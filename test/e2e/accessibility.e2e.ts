import { FLOWS } from '../screenshots/catalogue';
import { executeFlow } from '../screenshots/flow';
import { findAxeViolations, findControlProblems } from './support/audit-page';
import { launchApp } from './support/launch-app';

let app;

beforeAll(async () => {
  app = await launchApp({ deviceScaleFactor: 1 });
});

afterAll(() => app.close());

it.each(FLOWS)('finds no accessibility or console problem in the flow $name', async (flow) => {
  const problems = [];

  await executeFlow(app, flow, {
    async onScene(sceneName) {
      const sceneProblems = [
        ...(await findAxeViolations(app.page)),
        ...(await findControlProblems(app.page)),
      ];
      problems.push(...sceneProblems.map((problem) => `${sceneName}: ${problem}`));
    },
  });

  expect([...problems, ...app.consoleProblems]).toEqual([]);
});
