/** The latest attempt and the last good response of each linked template URL. */
import { createEntityAdapter, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { getTemplateId, type TemplateLink } from "../core/refresh/templateRefresh";
import { findById } from "./findById";
import { storedDataLoaded } from "./sharedActions";

const adapter = createEntityAdapter({
  selectId: (template: TemplateLink) => getTemplateId(template.url),
});

export const templatesSlice = createSlice({
  name: "templates",
  initialState: adapter.getInitialState(),
  reducers: {
    templateSaved: (state, action: PayloadAction<TemplateLink>) =>
      adapter.setOne(state, action.payload),
    templateDeleted: (state, action: PayloadAction<string>) =>
      adapter.removeOne(state, action.payload),
  },
  extraReducers: (builder) =>
    builder.addCase(storedDataLoaded, (state, { payload }) =>
      adapter.setAll(state, payload.templates),
    ),
  selectors: {
    selectTemplates: adapter.getSelectors().selectAll,
    selectTemplate: (state, url: string | null) =>
      findById(state.entities, url && getTemplateId(url)),
  },
});

export const { templateSaved, templateDeleted } = templatesSlice.actions;
export const { selectTemplates, selectTemplate } = templatesSlice.selectors;
