/** What a phone's own recognisers are told, which a browser cannot show. */
import { act, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import SwipeRow from "react-native-swipe-list-view/components/SwipeRow";

import { addWish } from "@/src/store/actions/wishActions";
import { useFamily } from "@/src/store/familyStore";

import { press, startWith, wait } from "./phoneScreens";

const TALLEST_SCREEN = 1_400;
const BALL = { title: "Ball", note: "", link: null, favourite: false, picturePath: null };

const pan = () => screen.UNSAFE_getByType(GestureDetector).props.gesture;
const canScroll = () => screen.UNSAFE_getAllByType(ScrollView).at(-1).props.scrollEnabled;
const addBall = () => act(() => void addWish(useFamily.getState().postboxes[0].id, BALL));

beforeEach(async () => {
  await startWith([{ nickname: "Pip", wishes: [{ title: "Bike" }, { title: "Kite" }] }]);
  await press(/^Pip, /);
  await wait();
});

test("neither the pan nor the scroll view can take a swipe that drifts", async () => {
  const row = screen.UNSAFE_getAllByType(SwipeRow)[0].instance;
  expect(canScroll()).toBe(true);

  act(() => row.handlePanResponderMove({}, { dx: -15, dy: 2 }));
  addBall();
  await wait();
  expect(canScroll()).toBe(false);
  expect(pan().config.activeOffsetYEnd).toBeGreaterThan(TALLEST_SCREEN);
  expect(screen.queryByLabelText("Drag Ball")).toBeNull();

  act(() => row.handlePanResponderMove({}, { dx: -100, dy: 25 }));
  act(() => row.handlePanResponderRelease({}, { vx: 0 }));
  await wait();
  await press("Keep it");
  expect(canScroll()).toBe(true);
  expect(screen.getByLabelText("Drag Ball")).toBeOnTheScreen();
});

test("the pan follows a held card, which a new wish does not drop", async () => {
  act(() => screen.getByLabelText("Drag Kite").props.onResponderGrant());
  addBall();
  await wait();
  expect(pan().config).toMatchObject({ activeOffsetYStart: -10, activeOffsetYEnd: 10 });
  expect(canScroll()).toBe(false);
  expect(screen.queryByLabelText("Drag Ball")).toBeNull();
});

test("a card is put down when a call takes the touch before the pan has started", async () => {
  act(() => screen.getByLabelText("Drag Kite").props.onResponderGrant());
  await wait();
  expect(canScroll()).toBe(false);

  // Both phones then report this alone: no end, and no finger lifted.
  act(() => pan().handlers.onFinalize({}, false));
  await wait();
  expect(canScroll()).toBe(true);
  await press("Favourite: Bike", "checkbox");
  expect(screen.getByLabelText("Favourite: Bike")).toBeChecked();
});
