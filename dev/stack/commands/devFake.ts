// npm run dev:fake
import { getAppAddresses, printSummary } from '../addresses';
import { runScript } from '../errors';
import { checkPortsAreFree, startServices } from '../runner';
import { getAppServices, getFakeApiService } from '../services';
import { DEVELOPMENT_PORTS as ports, getLocalUrl } from '../stack';

runScript(async () => {
  const services = [getFakeApiService(ports), ...getAppServices(ports)];
  await checkPortsAreFree(services);

  const { cleanExit } = await startServices(services, {
    VITE_API_BASE_URL: getLocalUrl(ports.api),
  });
  printSummary(getAppAddresses(ports));
  process.exitCode = (await cleanExit) ? 0 : 1;
});
