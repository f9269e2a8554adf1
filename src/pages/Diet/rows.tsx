import * as m from "#messages";
import type { MarkedItem } from "../../data/diet/outline/advice";
import { middleOf } from "../../data/diet/outline/adviceItems";
import { foodList } from "../../data/food/text/foods";
import { Row } from "../parts/controls/Group";
import { Overlay } from "../parts/meals/Curves";
import { RatingShape } from "../parts/meals/Rating";

const Tried = ({ item }: { item: MarkedItem }) => item.tried && <span className="badge">{m.diet_tried_badge()}</span>;

export function ItemRow({ item }: { item: MarkedItem }) {
  return (
    <Row to={`/diet/tips/${item.slug}`}>
      <span className="spread">
        <strong>{item.title}</strong>
        <Tried item={item} />
      </span>
      <span className="detail">
        {item.rating && <RatingShape rating={item.rating} />}
        {item.evidence}
      </span>
    </Row>
  );
}

export function SwapRow({ item }: { item: MarkedItem }) {
  const [, option] = item.sides;
  return (
    <Row to={`/diet/tips/${item.slug}`}>
      <span className="swap">
        <span className="row-text">
          <strong>{option?.label}</strong>
          <span className="detail">{m.advice_instead_of({ replaced: foodList(item.change.leave) })}</span>
          <Tried item={item} />
        </span>
        <span className="swap-curves">
          <Overlay sides={item.sides.map(middleOf)} />
        </span>
      </span>
    </Row>
  );
}
