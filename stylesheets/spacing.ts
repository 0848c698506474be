export const space = {tight: 4, small: 8, medium: 12, page: 16, section: 24};

export const corners = {
  picture: 6,
  control: 8,
  panel: 10,
  sheet: 20,
  pill: 999,
};

export const TOUCH_TARGET = 48;
