import {parseConfiguration} from './configuration/parse-configuration.js';
import {createApplication} from './create-application.js';
import {runCommand} from './run-command.js';

await runCommand(async () => {
  const configuration = parseConfiguration(process.env);
  const application = await createApplication({configuration});
  application.enableShutdownHooks();
  await application.listen(configuration.port, configuration.host);
});
