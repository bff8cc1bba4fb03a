import fs from 'node:fs';
import { dirname, join } from 'node:path';

import { createTemporaryDirectory } from './test-archive';

/** Records how to undo each file system change until an fsync makes it durable. */
class UnflushedChanges {
  /** Oldest first. `flushPath` is the file for a write, and the parent for a directory entry. */
  changes = [];
  stashDirectory = createTemporaryDirectory();
  stashCount = 0;

  recordCreation(path) {
    if (fs.existsSync(path)) return;
    this.recordCreation(dirname(path));
    const undo = () => fs.rmSync(path, { recursive: true, force: true });
    this.changes.push({ type: 'creation', path, flushPath: dirname(path), undo });
  }

  recordWrite(path, bytes) {
    // Part of a new file's content can reach the disk without an fsync.
    const remainder = fs.existsSync(path)
      ? fs.readFileSync(path)
      : bytes.slice(0, bytes.length / 2);
    this.recordCreation(path);
    const undo = () => fs.existsSync(path) && fs.writeFileSync(path, remainder);
    this.changes.push({ type: 'write', path, flushPath: path, undo });
  }

  recordRemoval(path) {
    if (!fs.existsSync(path)) return;
    const stashPath = join(this.stashDirectory, String(this.stashCount++));
    fs.cpSync(path, stashPath, { recursive: true });
    const undo = () =>
      fs.existsSync(dirname(path)) && fs.cpSync(stashPath, path, { recursive: true });
    this.changes.push({ type: 'removal', path, flushPath: dirname(path), undo });
  }

  markFlushed(paths) {
    this.changes = this.changes.filter(({ flushPath }) => !paths.includes(flushPath));
  }

  undoChanges(isLost) {
    for (const change of this.changes.splice(0).reverse()) {
      if (isLost(change)) change.undo();
    }
  }
}

/**
 * Wraps Node ports so that a test can kill the process at any write step and cut the power.
 * A write step is a file write, directory creation, removal, fsync or database transaction.
 * SQLite writes its own files, so a committed transaction is durable while its directory is.
 */
export class CrashSimulator {
  /** The write steps of the current process. */
  stepCount = 0;
  /** The ports of the current process. Those of a killed process reject every storage call. */
  ports;

  constructor(basePorts) {
    this.basePorts = basePorts;
    this.unflushed = new UnflushedChanges();
    // The operating system creates it at installation.
    fs.mkdirSync(basePorts.fileSystem.dataDirectory, { recursive: true });
    this.startProcess();
  }

  get hasCrashed() {
    return this.process.isKilled;
  }

  /** Lets `stepCount` more steps complete. The next one kills the process, and a write is torn. */
  crashAfterSteps(stepCount) {
    this.process.crashStep = this.stepCount + stepCount;
  }

  /** Kills the process and returns the ports of a new one. Unflushed changes stay unflushed. */
  async restartProcess() {
    this.process.isKilled = true;
    await Promise.allSettled(this.process.databases.map((database) => database.close()));
    return this.startProcess();
  }

  /** Also undoes each unflushed `{type: 'creation' | 'write' | 'removal', path}` that `isLost`. */
  async restartAfterPowerLoss(isLost = (_change) => true) {
    const ports = await this.restartProcess();
    this.unflushed.undoChanges(isLost);
    return ports;
  }

  startProcess() {
    const process = { isKilled: false, crashStep: Infinity, databases: [] };
    const guardRead =
      (operation) =>
      async (...args) => {
        if (process.isKilled) throw new Error('The simulated process was killed');
        return operation(...args);
      };
    const guardWrite = (operation, interruptedOperation = undefined) =>
      guardRead(async (...args) => {
        if (this.stepCount++ < process.crashStep) return operation(...args);
        process.isKilled = true;
        await interruptedOperation?.(...args);
        throw new Error('The simulated process crashed');
      });

    this.process = process;
    this.stepCount = 0;
    this.ports = {
      ...this.basePorts,
      fileSystem: this.wrapFileSystem(guardRead, guardWrite),
      databaseDriver: {
        open: guardRead(async (path, key) => {
          const database = await this.basePorts.databaseDriver.open(path, key);
          process.databases.push(database);
          // The simulation needs no real fsync.
          await database.query('PRAGMA synchronous = OFF');
          return {
            query: guardRead(database.query),
            executeBatch: guardWrite(database.executeBatch),
            close: database.close,
          };
        }),
      },
    };
    return this.ports;
  }

  wrapFileSystem(guardRead, guardWrite) {
    const { unflushed } = this;
    const base = this.basePorts.fileSystem;
    const wrapWrite = (name) => {
      const writeBytes = (path, bytes) => {
        unflushed.recordWrite(path, bytes);
        return base[name](path, bytes);
      };
      return guardWrite(writeBytes, (path, bytes) =>
        writeBytes(path, bytes.slice(0, bytes.length / 2)),
      );
    };
    return {
      ...base,
      readFile: guardRead((path) => base.readFile(path)),
      readRange: guardRead((path, offset, length) => base.readRange(path, offset, length)),
      getFileSize: guardRead((path) => base.getFileSize(path)),
      listDirectory: guardRead((path) => base.listDirectory(path)),
      writeFile: wrapWrite('writeFile'),
      appendFile: wrapWrite('appendFile'),
      createDirectory: guardWrite((path) => {
        unflushed.recordCreation(path);
        return base.createDirectory(path);
      }),
      remove: guardWrite((path) => {
        unflushed.recordRemoval(path);
        return base.remove(path);
      }),
      // A missing path fails, as it does in a real fsync.
      fsyncPaths: guardWrite((paths) => {
        paths.forEach((path) => fs.statSync(path));
        unflushed.markFlushed(paths);
      }),
    };
  }
}
