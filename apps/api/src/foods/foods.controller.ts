import { Controller, Inject } from '@nestjs/common';
import { routes, type RouteInput } from '@recovery/contract';
import { DATABASE, type Database } from '../db/database';
import { Endpoint, Input } from '../http/endpoint';
import { findProduct, searchFoods } from './catalogue';
import { foodsLike, foodsWithBarcode } from './food-store';

@Controller()
export class FoodsController {
  constructor(@Inject(DATABASE) private readonly db: Database) {}

  @Endpoint(routes.searchFoods)
  async search(@Input() { query: { q } }: RouteInput<'searchFoods'>) {
    return searchFoods(q, await foodsLike(this.db, q));
  }

  @Endpoint(routes.foodByBarcode)
  async byBarcode(@Input() { params: { code } }: RouteInput<'foodByBarcode'>) {
    return findProduct(code, await foodsWithBarcode(this.db, code));
  }
}
