"""Reads photographed and scanned pages with OpenCV and Tesseract. Only the worker imports it."""
