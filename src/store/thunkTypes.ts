/** The types of thunks and of their results. */
import type { ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";

import type { RefreshHost } from "../core/refresh/connectionRefresh";
import type { Services } from "../services/services";
import type { RootState } from "./rootReducer";
import type { TaskState } from "./taskState";

export type ThunkContext = Services & { refreshHost: RefreshHost; tasks: TaskState };
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AsyncThunk<Result = void> = AppThunk<Promise<Result>>;

/** `message` is ready to show to the user. */
export type Failure = { status: "error"; message: string };
export type ThunkResult<Fields = object> = ({ status: "ok" } & Fields) | Failure;
export type PaywallResult = { status: "paywall" };
