import { type Catalogue, type CatalogueType, EMPTY_CATALOGUE, type TypedRecord, withRecords } from '@reader/core';
import { createAction, type Reducer } from '@reduxjs/toolkit';

export const catalogueRecordsSaved = createAction<TypedRecord<CatalogueType>[]>('catalogue/recordsSaved');

/** A plain reducer, since Immer would walk and freeze thousands of records. */
export const catalogueReducer: Reducer<Catalogue> = (catalogue = EMPTY_CATALOGUE, action) =>
  catalogueRecordsSaved.match(action) ? withRecords(catalogue, action.payload) : catalogue;
