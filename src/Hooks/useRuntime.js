import { useContext } from 'react';
import { RuntimeContext } from '../Context/RuntimeContext';

export const useServices = () => useContext(RuntimeContext).services;

export const useSessionController = () => useContext(RuntimeContext).session;

/** The controllers of the current session. Every screen unmounts when the session ends. */
export const useControllers = () => useSessionController().getControllers();
