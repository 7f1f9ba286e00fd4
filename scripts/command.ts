import { execFileSync } from 'node:child_process';

/** Runs cargo in `server/`, where `.cargo/config.toml` applies. */
export function runCargo(cargoArguments: string[], environment: NodeJS.ProcessEnv = {}): void {
  execFileSync('cargo', cargoArguments, {
    cwd: 'server',
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
}

/** Runs a script's `main`, and reports a failure as one line without a stack trace. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
