import { createContext } from 'react';
import type { AppRuntime } from '../runtime/appRuntime';

export const RuntimeContext = createContext<AppRuntime | null>(null);
