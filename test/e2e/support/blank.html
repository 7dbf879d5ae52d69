<!doctype html><title>Blank</title>
