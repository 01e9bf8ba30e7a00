import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

const resolveScript = scriptPath =>
    fileURLToPath(new URL(`../../${scriptPath}`, import.meta.url));

/** Starts the production entry point as a child process, and resolves once it is listening. */
export const startServerProcess = async (environment, nodeArguments = []) => {
    const child = spawn(
        process.execPath,
        [...nodeArguments, resolveScript("server/main.js")],
        {
            env: {
                ...process.env,
                PORT: "0",
                LOG_LEVEL: "error",
                ...environment,
            },
            stdio: ["ignore", "pipe", "inherit"],
        },
    );
    const exit = once(child, "exit").then(([exitCode]) => exitCode);
    let output = "";
    const url = await new Promise((resolve, reject) => {
        child.stdout.on("data", chunk => {
            output += chunk;
            const match = /Tillgrove is listening at (\S+)/.exec(chunk);
            if (match) {
                resolve(match[1]);
            }
        });
        exit.then(exitCode =>
            reject(
                new Error(
                    `Server exited with code ${exitCode} before listening`,
                ),
            ),
        );
    });
    return {
        url,
        pid: child.pid,
        getOutput: () => output,
        /** Resolves to the exit code. */
        stop: (signal = "SIGTERM") => {
            child.kill(signal);
            return exit;
        },
    };
};

/** Runs one of the project's scripts to its end, and resolves to `{exitCode, output}`. */
export const runScript = (scriptPath, environment, scriptArguments = []) =>
    new Promise(resolve => {
        execFile(
            process.execPath,
            [resolveScript(scriptPath), ...scriptArguments],
            { env: { ...process.env, ...environment } },
            (error, stdout, stderr) =>
                resolve({
                    exitCode: error?.code ?? 0,
                    output: stdout + stderr,
                }),
        );
    });
