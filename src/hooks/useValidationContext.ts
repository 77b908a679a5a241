import { useStore } from 'zustand';
import type { ValidationContext } from '../nodes/definition';
import { createValidationContext } from '../services/validationContext';
import { useServices } from './useServices';

export function useValidationContext(): ValidationContext {
  return useStore(useServices().secrets.state, createValidationContext);
}
