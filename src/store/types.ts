import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { StoredData } from '../domain/userData';
import type { Services } from '../services/types';
import type { DataWriter } from '../storage/createDataWriter';
import type { Session } from './slices/sessionSlice';

export interface RootState extends StoredData {
  session: Session;
}

export interface ThunkDependencies extends Services {
  dataWriter: DataWriter;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
