<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="app_name" translatable="false">Whichback</string>

  <string name="widget_name">Cashback this month</string>
  <string name="widget_description">See which card pays most without opening the app.</string>
  <string name="widget_no_cards">Add cards in the app</string>

  <string name="widget_preview_month">March</string>
  <string name="widget_preview_everyday_card">Everyday</string>
  <string name="widget_preview_travel_card">Travel card</string>
  <string name="widget_preview_salary_card">Salary</string>
  <string name="widget_preview_cafes">Cafes</string>
  <string name="widget_preview_fuel">Fuel</string>
  <string name="widget_preview_hotels">Hotels</string>
  <string name="widget_preview_taxi">Taxi</string>
  <string name="widget_preview_books">Books</string>
  <string name="widget_preview_cinema">Cinema</string>
  <string name="widget_preview_overflow" translatable="false">+2</string>
</resources>
