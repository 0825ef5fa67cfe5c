<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="widget_name">Кешбэк месяца</string>
  <string name="widget_description">Смотрите, какой картой выгоднее платить, не открывая приложение.</string>
  <string name="widget_no_cards">Добавьте карты в приложении</string>

  <string name="widget_preview_month">Март</string>
  <string name="widget_preview_everyday_card">Основная</string>
  <string name="widget_preview_travel_card">Дорожная</string>
  <string name="widget_preview_salary_card">Зарплатная</string>
  <string name="widget_preview_cafes">Кафе</string>
  <string name="widget_preview_fuel">АЗС</string>
  <string name="widget_preview_hotels">Отели</string>
  <string name="widget_preview_taxi">Такси</string>
  <string name="widget_preview_books">Книги</string>
  <string name="widget_preview_cinema">Кино</string>
</resources>
