import { createDevDependencies } from '../functions/devDependencies';
import { configureEmulatorEnvironment } from './emulatorEnvironment';

configureEmulatorEnvironment();

/** Unrestricted access to the emulators and fakes, for arranging and inspecting data. */
export const admin = createDevDependencies();
